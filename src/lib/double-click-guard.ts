/** On phones, the stack transition absorbs the second tap. */
export function installDoubleClickGuard(): void {}
