// Earshot has no ad network yet. One would draw here, given `hasConsent`.
const AdBanner = () => null;

export default AdBanner;
