interface OutcomePickerProps<Outcome> {
  title: string;
  outcomes: readonly Outcome[];
  selectedOutcome: Outcome;
  onSelect: (outcome: Outcome) => void;
}

function formatOutcome(outcome: string): string {
  return outcome.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function OutcomePicker<Outcome extends string>({
  title,
  outcomes,
  selectedOutcome,
  onSelect,
}: OutcomePickerProps<Outcome>) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="buttons" role="group" aria-label={title}>
        {outcomes.map((outcome) => (
          <button
            key={outcome}
            aria-pressed={outcome === selectedOutcome}
            onClick={() => onSelect(outcome)}
          >
            {formatOutcome(outcome)}
          </button>
        ))}
      </div>
    </section>
  );
}
