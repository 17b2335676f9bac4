export const inheritance = {
  decisive: `
    a will$, aunts will$, bequeath, bequest, codicil, contest the will$, dads estate, dads will$,
    decedent, disinherit, elective share, estate account, estate attorney, estate lawyer, estate of,
    estate plan, estate planning, executor, executrix, family trust, fathers estate, fathers will$,
    forced heirship, grandfathers will$, grandmas will$, grandmothers will$, grandpas will$,
    handwritten will$, heir, heirship, her estate, her will$, his estate, his will$, holographic,
    in will$, inherit, inheritance, intestacy, intestate, irrevocable trust, last will, legatee,
    letters of administration, life estate, living trust, make a will$, miras, moms estate,
    moms will$, mothers estate, mothers will$, mums estate, mums will$, my will$, new will$,
    no will$, old will$, original will$, parents estate, parents will$, payable on death,
    per stirpes, personal representative, probate, reserved share, revocable trust, small estate,
    someones will$, succession, successor trustee, surviving spouse, survivorship, testament,
    testamentary, testator, testatrix, the will$, their will$, transfer on death, uncles will$,
    valid will$, vasiyet, veraset, will$ says, will$ states, willed, wills, your will$
  `,
  strong: `
    a trust, administrator of, affairs in order, after death, after he died, after she died,
    ancestral property, ashes, beneficiary, dad passed, death benefit, death certificate, deathbed,
    deceased, died, dies, estate, estate recovery, father passed, fathers death, grandfather passed,
    grandma passed, grandmother passed, grandpa passed, grantor, he passed, he passes, heirloom,
    her death, her passing, his death, his passing, husband passed, if i die, in trust,
    late brother, late father, late husband, late mother, late sister, late wife, leave everything,
    leave my house, left everything, left it to, left me money, left the house to, legal heir,
    letters testamentary, life insurance, medicaid recovery, mom passed, mother passed,
    mothers death, mum passed, my death, next of kin, obituary, pass away, passed away, passes away,
    passing away, past away, predecease, recently passed, residuary, settlor, she passed,
    she passes, sound mind, surrogates court, the trust, their death, trust fund, trustee,
    undue influence, upon death, when i die, when im gone, widow, widower, wife passed
  `,
  moderate: `
    administrator, alzheimers, aunt, burial, care home, cremated, cremation, dead, death, deed,
    dementia, descendant, die$, dying, equal shares, estranged, funeral, grandfather, grandma,
    grandmother, grandpa, half brother, half sister, her share, his share, hospice, left me,
    left us, legacy, living will$, my share, nursing home, partition, passed on, poa,
    power of attorney, quit claim, quitclaim, second wife, sibling, split equally, step mom,
    step mother, stepfather, stepmom, stepmother, surviving, tapu, terminally ill, uncle
  `,
  weak: `
    assets, brother, cancer, cousin, dad, distribute, distribution, divide, elderly, family, farm,
    father, grandchildren, grandparents, house, ira, jewellery, jewelry, land, mom, mother, mum,
    notarized, possessions, property, relatives, savings, sister, trust
  `,
};
