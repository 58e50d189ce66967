export interface Money {
  amountMinor: number;
  currency: string;
}
