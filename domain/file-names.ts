/** The readable name at the end of a file's address. Unlike `decodeURIComponent`, this takes a stray percent sign. */
export function fileNameOf(url: string): string {
  const last = url.split(/[?#]/)[0]?.split('/').filter(Boolean).at(-1) ?? '';
  return new URLSearchParams(`name=${last.replace(/[+&]/g, encodeURIComponent)}`).get('name') ?? last;
}
