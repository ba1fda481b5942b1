export function CopyButton({ text }: { text: string }) {
  return (
    <button className="copy" title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}
