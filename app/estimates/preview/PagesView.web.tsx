import type { ReactElement } from 'react';

export function PagesView({ html }: { html: string }): ReactElement {
  return (
    <iframe title="PDF preview" sandbox="" srcDoc={html} style={{ flex: 1, border: 'none' }} />
  );
}
