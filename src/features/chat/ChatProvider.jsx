export function ChatProvider({ children }) {
  return children;
}
