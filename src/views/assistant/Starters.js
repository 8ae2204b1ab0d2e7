import EmptyState from '../parts/EmptyState';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';

const QUESTIONS = [
  'Why do I have no matches?',
  'What can others see about me?',
  'How do I swap contacts?',
  'What does stealth do?',
];

const Starters = ({canAsk, onAsk}) => (
  <>
    <EmptyState
      icon="help"
      title="Ask about Earshot"
      text="The assistant answers questions about this app, and nothing else."
    />
    <RowGroup>
      {QUESTIONS.map(question => (
        <MenuRow
          key={question}
          icon="chat-bubble-outline"
          label={question}
          disabled={!canAsk}
          onPress={() => onAsk(question)}
        />
      ))}
    </RowGroup>
  </>
);

export default Starters;
