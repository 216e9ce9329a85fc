import { useEffect, useState } from 'react';

import { computeSourceDigest } from './reflectionSource';

/** The digest of `sourceText`, or `null` while it is being computed. */
export function useSourceDigest(sourceText: string): string | null {
  const [result, setResult] = useState<{ sourceText: string; digest: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void computeSourceDigest(sourceText).then((digest) => {
      if (isCurrent) setResult({ sourceText, digest });
    });
    return () => {
      isCurrent = false;
    };
  }, [sourceText]);

  return result?.sourceText === sourceText ? result.digest : null;
}
