import AppText from '../parts/AppText';
import Pills from '../parts/Pills';

const SuggestedTags = ({tags}) =>
  tags.length > 0 && (
    <>
      <AppText kind="label" tone="muted">
        Suggested tags
      </AppText>
      <Pills labels={tags} />
    </>
  );

export default SuggestedTags;
