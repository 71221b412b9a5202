declare module 'plist' {
  export function parse(xml: string): unknown;
}

declare module 'xcode' {
  export function project(path: string): { parseSync(): { hash: { project: unknown } } };
}
