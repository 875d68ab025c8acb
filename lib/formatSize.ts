const MEGABYTE = 1_000_000;

export function formatSize(bytes: number): string {
  return `${Math.ceil(bytes / MEGABYTE)} MB`;
}
