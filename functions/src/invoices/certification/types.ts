/** `message` is the provider's code and text, which the app shows verbatim. */
export type ProviderError =
  /** Final: the same request can never succeed. */
  | { outcome: 'refused'; message: string }
  /** The same request can succeed later, or after a change to the issuer's account. */
  | { outcome: 'deferred'; message: string };

export type StampResult =
  { outcome: 'stamped'; stampedXml: string } | { outcome: 'duplicate' } | ProviderError;

export type CancellationResult =
  /** SAT has the request, which does not mean that the document is cancelled. A repeated request can lack the receipt. */
  | { outcome: 'accepted'; receiptXml: string | undefined }
  | { outcome: 'notCancellable' }
  | { outcome: 'limitReached' }
  | ProviderError;

export interface StatusQuery {
  uuid: string;
  issuerRfc: string;
  receiverRfc: string;
  /** As written in the XML. */
  total: string;
}

export type SatStatus =
  | 'valid'
  | 'notCancellable'
  | 'cancellationPending'
  | 'cancellationRejected'
  | 'cancelled'
  | 'notFound';

/** A certified provider (PAC). A call with an unknown outcome rejects with `provider_unavailable`. */
export interface CertificationService {
  /** Lets the RFC stamp under the operator's account. It is idempotent. */
  registerIssuer(rfc: string): Promise<{ outcome: 'registered' } | ProviderError>;
  stamp(sealedXml: string): Promise<StampResult>;
  /**
   * Returns the result of an earlier `stamp` of the same bytes. Undefined only when the provider reports that there
   * is none.
   */
  fetchStamp(sealedXml: string): Promise<string | undefined>;
  cancel(cancellationXml: string): Promise<CancellationResult>;
  getStatus(query: StatusQuery): Promise<SatStatus>;
}
