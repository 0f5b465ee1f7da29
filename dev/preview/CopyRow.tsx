import { useState, type ReactElement } from 'react';

interface CopyRowProps {
  value: string;
  description: string;
}

export function CopyRow({ value, description }: CopyRowProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
  }

  return (
    <li className="copy-row">
      <div>
        <strong>{value}</strong>
        <p>{description}</p>
      </div>
      <button
        type="button"
        aria-label={`Copy ${value}`}
        onClick={() => void copyValue()}
        onBlur={() => setIsCopied(false)}
      >
        {isCopied ? 'Copied' : 'Copy'}
      </button>
    </li>
  );
}
