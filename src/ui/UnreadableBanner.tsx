import type { ReactNode } from 'react';

import type { DocumentProblem } from '../storage/document';
import { useLocale } from './appContext';
import { Banner } from './Banner';

/** Reports the stored documents of a list that could not be loaded. */
export function UnreadableBanner({
  problems,
}: {
  problems: readonly DocumentProblem[];
}): ReactNode {
  const { t } = useLocale();
  return [...new Set(problems)].map((problem) => {
    const itemCount = problems.filter((other) => other === problem).length;
    return <Banner key={problem} message={t(`notices.unreadable.${problem}`, { itemCount })} />;
  });
}
