import { clsx } from 'clsx';
import type { ReactElement } from 'react';

interface ChoicesProps {
  title: string;
  choices: { label: string; isSelected?: boolean; onSelect: () => void }[];
}

export function Choices({ title, choices }: ChoicesProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <div className="choices">
        {choices.map(({ label, isSelected, onSelect }) => (
          <button
            key={label}
            className={clsx('choice', isSelected && 'selected')}
            aria-pressed={isSelected}
            onClick={onSelect}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
