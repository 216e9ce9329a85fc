const ROSE_VARIANTS = ['pink', 'red', 'cream'] as const;

/** Alternates the colors of adjacent roses. */
export function getRoseVariant(index: number): (typeof ROSE_VARIANTS)[number] {
  return ROSE_VARIANTS[index % ROSE_VARIANTS.length] ?? ROSE_VARIANTS[0];
}
