/** A paragraph whose web addresses open in a new tab. */
export function LinkedText({ text }: { text: string }) {
  return (
    <p className="linked-text">
      {text.split(/(https?:\/\/\S+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <a key={index} href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        ),
      )}
    </p>
  );
}
