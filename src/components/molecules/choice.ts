export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}
