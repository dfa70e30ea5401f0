import morphdom from 'morphdom';
import { useEffect, useState, type ReactNode } from 'react';

/** Changes only what differs, so pictures do not flicker, and brings the first change into view. */
function update(body: HTMLElement, html: string): void {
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
  changed?.scrollIntoView({ block: 'nearest' });
}

export function PaperView({ html, label }: { html: string; label: string }): ReactNode {
  const [first] = useState(html);
  const [body, setBody] = useState<HTMLElement>();
  useEffect(() => body && update(body, html), [body, html]);
  return (
    <iframe
      title={label}
      srcDoc={first}
      onLoad={({ currentTarget }) => setBody(currentTarget.contentDocument?.body)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
