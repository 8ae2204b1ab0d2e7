import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {adviseOnTags} from '../../matching/advice';
import {createMatchCounter} from '../../matching/score';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectProfile} from '../../redux/reducers/profileReducer';

// What the cards of the people nearby promise beyond the `shownCount` matches
// on Radar: how many more are on their way, or else advice that brings more.
const useOutlook = ({hasTags, people, shownCount}) => {
  const storedTags = useSelector(selectTags);
  const {interests} = useSelector(selectProfile);

  return useMemo(() => {
    const tags = hasTags ? storedTags.map(tag => tag.label) : [];
    const expectedCount = createMatchCounter(interests, people)(tags);
    if (expectedCount > shownCount) {
      return {comingCount: expectedCount - shownCount, advice: null};
    }
    const advice = adviseOnTags({tags, interests}, people);
    const helps = advice !== null && advice.matchCount > shownCount;
    return {comingCount: 0, advice: helps ? advice : null};
  }, [hasTags, interests, people, shownCount, storedTags]);
};

export {useOutlook};
