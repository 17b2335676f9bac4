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
    a trust, ademption, administrator of, affairs in order, affidavit of heirship, after death,
    after he died, after she died, ancestral property, ashes, before he died, before she died,
    beneficiary, beneficiary deed, coparcener, cut me out, dad passed, death benefit,
    death certificate, deathbed, deceased, deed of variation, died, died without, dies, escheat,
    estate, estate recovery, father expired, father passed, fathers death, final wishes, gift deed,
    grandfather passed, grandma passed, grandmother passed, grandpa passed, grant of probate,
    grantor, he passed, he passes, heirloom, her death, her passing, his death, his passing,
    husband passed, if i die, in trust, joint tenancy, joint tenants, lady bird deed, last wishes,
    late brother, late father, late husband, late mother, late sister, late wife, leave everything,
    leave my house, left everything, left it to, left me money, left the house to, legal heir,
    legal heirs, letters testamentary, life insurance, life tenant, medicaid recovery, mom passed,
    mother passed, mothers death, mum passed, my death, next of kin, no contest clause, obituary,
    pass away, passed away, passes away, passing away, past away, pour over, predecease,
    recently passed, remainderman, remaindermen, residuary, settlor, she passed, she passes,
    sound mind, special needs trust, succession certificate, surrogates court, tenancy in common,
    tenants in common, the trust, their death, trust document, trust fund, trustee, undue influence,
    upon death, upon my death, when he dies, when i die, when im gone, when she dies, widow,
    widower, wife passed, written out of
  `,
  moderate: `
    administrator, alzheimers, aunt, burial, care home, cremated, cremation, dead, death, deed,
    dementia, descendant, die$, disclaim, dying, entitled to anything, equal shares, estranged,
    funeral, grandfather, grandma, grandmother, grandpa, half brother, half sister, her share,
    his share, hospice, left behind, left me, left us, legacy, living will$, my share, nursing home,
    partition, passed on, poa, power of attorney, quit claim, quitclaim, second wife, sibling,
    split equally, step mom, step mother, stepfather, stepmom, stepmother, surviving, tapu,
    terminally ill, uncle
  `,
  weak: `
    assets, brother, cancer, cousin, dad, distribute, distribution, divide, elderly, family, farm,
    father, grandchildren, grandparents, house, ira, jewellery, jewelry, land, mom, mother, mum,
    notarized, possessions, property, relatives, savings, sister, trust
  `,
};
