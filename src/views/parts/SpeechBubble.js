import {useMemo, useState} from 'react';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {splitLinks} from '../../chat/links';
import {copyText, openUrl} from '../../redux/actions/deviceActions';
import {useTask} from '../hooks/useTask';
import AppText from './AppText';
import ConfirmDialog from './ConfirmDialog';
import {ignoringDoubleTaps} from './doubleTap';
import Tappable from './Tappable';

const SpeechBubble = ({text, footnote, isOwn}) => {
  const styles = useStyles();
  const {run} = useTask();
  const [tappedLink, setTappedLink] = useState(null);
  const pieces = useMemo(() => splitLinks(text), [text]);
  const links = pieces.map(({link}) => link).filter(Boolean);
  const copy = () => run(copyText(text));

  // A screen reader takes the bubble as one element, so its links are actions.
  const actions = [
    {name: 'longpress', label: 'Copy'},
    ...links.map(({url}) => ({name: url, label: `Open ${url}`})),
  ];
  const onAction = ({nativeEvent: {actionName}}) =>
    actionName === 'longpress'
      ? copy()
      : setTappedLink(links.find(({url}) => url === actionName));

  const renderPiece = (piece, index) =>
    piece.link ? (
      <AppText
        key={index}
        role="link"
        tone={isOwn ? 'onPrimary' : 'accent'}
        onPress={ignoringDoubleTaps(() => setTappedLink(piece.link))}
        onLongPress={copy}
        style={styles.link}>
        {piece.text}
      </AppText>
    ) : (
      piece.text
    );

  return (
    <>
      <Tappable
        role="listitem"
        onLongPress={copy}
        accessibilityActions={actions}
        onAccessibilityAction={onAction}
        style={[styles.bubble, isOwn && styles.own]}>
        <AppText tone={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
          {pieces.map(renderPiece)}
        </AppText>
        <AppText
          kind="caption"
          tone={isOwn ? 'onPrimary' : 'muted'}
          style={styles.footnote}>
          {footnote}
        </AppText>
      </Tappable>
      {tappedLink && (
        <ConfirmDialog
          isOpen
          kind="solid"
          title={`Open ${tappedLink.host}?`}
          text={tappedLink.url}
          confirmLabel="Open"
          onConfirm={() => run(openUrl(tappedLink.url))}
          onClose={() => setTappedLink(null)}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(palette => ({
  bubble: {
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    maxWidth: '85%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.bubble,
    backgroundColor: palette.surface,
  },
  own: {alignSelf: 'flex-end', backgroundColor: palette.primary},
  text: {textAlign: 'auto'},
  link: {textAlign: 'auto', textDecorationLine: 'underline'},
  footnote: {textAlign: 'right'},
}));

export default SpeechBubble;
