/** The web app keeps no documents: a download is the user's own file. */
export async function eraseDocuments(_recordId?: string): Promise<void> {}
