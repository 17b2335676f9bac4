const IDENTITY_FIELDS = ['displayName', 'barAssociation', 'registryNo'];

/** Whether saving the form's `values` would return `profile` to the verifiers' queue. */
export function needsNewVerification(profile, values) {
  return (
    profile.verification === 'verified' &&
    IDENTITY_FIELDS.some(name => values[name].trim() !== profile[name])
  );
}
