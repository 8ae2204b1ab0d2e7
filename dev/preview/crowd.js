// A conference's mix of people, for trying Radar in a full room. Some spell one
// tag in different ways, and some have a tag that hardly anyone shares.

const FOUNDERS = [
  ['Łukasz Wójcik', 'Building warehouse robots', 'co-founder', 'robotics'],
  ['Amara Okafor', 'Payments for market traders', 'investing', 'mentoring'],
  ["Siobhán O'Neil", 'Midwife turned founder', 'women’s health', 'investing'],
  ['Kenji Mori', 'Raising a seed round', 'investing', 'ai'],
  ['Lucía Ferrer', 'Heat pumps for old houses', 'climate tech'],
  ['Dev Malhotra', 'Looking for a technical partner', 'co-founder'],
  ['Noor Rahimi', 'Founder, language lessons', 'feedback', 'co-founder'],
  ['Jonas Weber', 'Two exits, starting again', 'co-founder'],
];
const INVESTORS = [
  ['Helen Brandt', 'Partner at an early-stage fund', 'investing'],
  ['Søren Kjær', 'Angel investor', 'investing'],
  ['Fatima Zahra', 'Backs health start-ups', 'investing'],
  ['Marcus Bell', 'Family office, deep tech', 'investing'],
  ['Ingrid Aas', 'Climate fund analyst', 'climate-tech'],
  ['Wei Zhang', 'Corporate ventures', 'investing', 'robotics', 'ai'],
];
const ENGINEERS = [
  ['Chloé Martin', 'Compiler engineer', 'open source', 'c++'],
  ['Arjun Rao', 'Back-end developer', 'jobs'],
  ['Олена Коваль', 'Data engineer, open to offers', 'jobs', 'ai'],
  ['Ben Adeyemi', 'Maintains a charting library', 'open source'],
  ['Yuki Tanaka', 'Embedded software', 'robotics'],
  ['Mateo Rossi', 'Hiring two mobile developers', 'jobs'],
  ['Zoë Visser', 'Security researcher', 'speaker', 'open source'],
  ['Omar Farouk', 'Game developer', 'c#'],
];
const DESIGNERS = [
  ['Elif Şahin', 'Design lead', 'design', 'mentoring'],
  ['Tom Whitaker', 'Freelance illustrator', 'design', 'coffee ☕'],
  ['Nia Campbell', 'User researcher', 'feedback', 'design'],
  ['João Pereira', 'Brand designer', 'design'],
  ['Hana Novák', 'Product manager', 'coffee'],
];
const RESEARCHERS = [
  ['Ruth Mensah', 'Professor of public health', 'womens health', 'speaker'],
  ['김민준', 'PhD student, speech models', 'ai'],
  ['Astrid Holm', 'Battery chemist', 'climate tech'],
  ['ليلى منصور', 'Clinical data scientist', 'ai'],
  ['Pavel Horák', 'Teaches machine learning', 'ai', 'mentoring'],
];
const OTHERS = [
  ['Grace Liu', 'Technology reporter', 'coffee'],
  ['Diego Álvarez', 'Start-up lawyer', 'coffee', 'mentoring'],
  ['Maya Cohen', 'Runs a meet-up', 'speaker'],
  ['Finn Gallagher', 'First time here', 'bouldering'],
  ['Thandiwe Dlamini-Richardson', 'Recruiter', 'jobs', 'design'],
];

const withInterests = (people, ...interests) =>
  people.map(([name, headline, ...tags]) => ({
    name,
    headline,
    tags,
    interests,
  }));

const CROWD = [
  ...withInterests(FOUNDERS, 'Start-ups', 'Product', 'Running'),
  ...withInterests(INVESTORS, 'Start-ups', 'Finance', 'Health', 'Travel'),
  ...withInterests(ENGINEERS, 'Software', 'Hardware', 'Games'),
  ...withInterests(DESIGNERS, 'Design', 'Product', 'Art'),
  ...withInterests(RESEARCHERS, 'Science', 'Health', 'Books'),
  ...withInterests(OTHERS, 'Media', 'Food', 'Outdoors'),
].map((person, index) => ({...person, email: `guest${index}@example.com`}));

export {CROWD};
