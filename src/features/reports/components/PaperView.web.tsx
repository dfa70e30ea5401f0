import morphdom from 'morphdom';
import { useEffect, useState, type ReactNode } from 'react';
import type { PaperViewProps } from './paper-view-props';

/** Changes only what differs, so pictures do not flicker. Returns the first element that changed. */
function update(body: HTMLElement, html: string): Element | undefined {
  let changed: Element | undefined;
  morphdom(body, new DOMParser().parseFromString(html, 'text/html').body, {
    childrenOnly: true,
    onBeforeElUpdated(shown, next) {
      if (shown.isEqualNode(next)) return false;
      if (!changed || changed.contains(shown)) changed = shown;
      return true;
    },
    onNodeAdded(added) {
      if (added.nodeType === Node.ELEMENT_NODE && (!changed || changed.contains(added)))
        changed = added as Element;
    },
  });
  return changed;
}

export function PaperView({ html, label, scrollToChanges }: PaperViewProps): ReactNode {
  const [first] = useState(html);
  const [body, setBody] = useState<HTMLElement>();
  useEffect(() => {
    const changedElement = body && update(body, html);
    if (scrollToChanges) changedElement?.scrollIntoView({ block: 'nearest' });
  }, [body, html, scrollToChanges]);
  return (
    <iframe
      title={label}
      srcDoc={first}
      onLoad={({ currentTarget }) => setBody(currentTarget.contentDocument?.body)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
