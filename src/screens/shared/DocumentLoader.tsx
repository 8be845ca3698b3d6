import type { CollectionName, StoreDocument } from '@marchante/domain';
import { isValidElement, type ComponentProps, type ReactElement } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';

interface DocumentLoaderProps<Name extends CollectionName> {
  collection: Name;
  id: string;
  /** The screen's title while there is no document. */
  title: string;
  /** An element is mounted only once the document is known to be missing or unreadable. */
  missingState: ComponentProps<typeof EmptyState> | ReactElement;
  children(document: StoreDocument<Name>): ReactElement;
}

/** A detail screen whose document can be older than the phone's history, with its states until it is there. */
export function DocumentLoader<Name extends CollectionName>({
  collection,
  id,
  title,
  missingState,
  children,
}: DocumentLoaderProps<Name>) {
  const { documents, isComplete, error, retry } = useDocumentQuery({ collection, ids: [id] });
  const [document] = documents;
  if (document) return children(document);

  function renderState() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!isComplete) return <SkeletonRows />;
    return isValidElement(missingState) ? missingState : <EmptyState {...missingState} />;
  }

  return <Screen title={title}>{renderState()}</Screen>;
}
