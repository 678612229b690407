export function AssistantRow(): React.ReactNode {
  return null;
}
