export interface Refusal {
  outcome: 'refused';
  /** The provider's code and text, which the app shows verbatim. */
  message: string;
}

export type StampResult =
  { outcome: 'stamped'; stampedXml: string } | { outcome: 'duplicate' } | Refusal;

export interface StatusQuery {
  uuid: string;
  issuerRfc: string;
  receiverRfc: string;
  /** In pesos, with two decimals. */
  total: string;
}

export type SatStatus =
  'valid' | 'cancellationPending' | 'cancellationRejected' | 'cancelled' | 'notFound';

/** A certified provider (PAC). A call with an unknown outcome rejects with `provider_unavailable`. */
export interface CertificationService {
  stamp(sealedXml: string): Promise<StampResult>;
  /** Returns the stamped XML that an earlier `stamp` of the same bytes produced. */
  fetchStamp(sealedXml: string): Promise<string | undefined>;
  /** `accepted` means that SAT has the request, not that the invoice is cancelled. */
  cancel(cancellationXml: string): Promise<{ outcome: 'accepted' } | Refusal>;
  getStatus(query: StatusQuery): Promise<SatStatus>;
}
