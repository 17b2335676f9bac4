export const immigration = {
  decisive: `
    adjust status, adjustment of status, advance parole, affidavit of support, asylum, blue card,
    change of status, citizenship, daca, denied entry, deport, deportation, ds 160, dual citizen,
    dual national, entry ban, esta, evisa, express entry, göç idaresi, green card, greencard, h 1b,
    h1 b, h1b, i 130, i 140, i 20, i 485, i 751, i 765, i 864, i 94, i130, i485, ice took, ikamet,
    illegal alien, ilr, immigrant, immigrate, immigration, immigration court, immigration hold,
    immigration judge, immigration lawyer, immigration status, inadmissibility, inadmissible,
    indefinite leave, international protection, ircc, leave to remain, master calendar,
    migration management, migration office, n 400, n400, naturalisation, naturalise, naturalization,
    naturalize, nonimmigrant, out of status, overstay, permanent residence, permanent residency,
    permanent resident, refugee, refused entry, removal center, removal centre, removal order,
    removal proceedings, residence card, residence permit, residency permit, restriction code,
    schengen, settled status, sevis, spouse visa, stateless, student visa, study permit,
    temporary protection, tourist visa, ukvi, undocumented, unlawful presence, uscis, vawa, visa,
    visitor visa, work authorization, work permit, work visa
  `,
  strong: `
    214 b, 221 g, 601a, administrative processing, american citizen, aufenthaltstitel, b1, b2,
    be a citizen, become a citizen, biometrics, birthright, border control, border officer,
    border patrol, bridging visa, bring my husband, bring my wife, british citizen, brp, by ice,
    came to the us$, canadian citizen, cancellation of removal, cbp, certificate of citizenship,
    come to the us$, conditional resident, consular, consulate, country illegally, cpt,
    credible fear, crossed the border, detention center, detention centre, digital nomad,
    diversity lottery, e 2, e2, ead, eb 2, eb 5, eb2, eb3, eea, embassy, emigrate,
    enter the country, enter the uk, enter the us, entered illegally, entered the us$,
    entered without inspection, eu citizen, expedited removal, f 1, f1, family reunification,
    family reunion, for papers, foreign national, freedom of movement, good moral character, h4,
    here illegally, home country, homeland security, i 129, i 131, i 589, i 601, i 797, i 90,
    ice agent, ice detained, ice hold, illegal immigrant, illegally in the, intent to deny,
    international student, j 1, j1, joint sponsor, jus sanguinis, jus soli, k 1, k1, kimlik, l1,
    labor certification, legal status, legally in the, lmia, migrant, migration, move to canada,
    move to the uk, move to the us$, nationality, niw, no papers, non citizen, non eu, noncitizen,
    nvc, o 1, o1, oath ceremony, oci, on opt, ordered removed, passport control, perm$, persecution,
    pgwp, port of entry, pr card, priority date, procedural fairness, provincial nominee,
    public charge, re enter, re entry, reenter, reentry, removal of conditions,
    remove the conditions, rfe, right of abode, right to work, sanctuary city, second passport,
    secondary inspection, siv, skilled worker, sponsor licence, stay in the country, stay in the uk,
    stay in the us, stay in turkey, stem opt, student status, the home office,
    third country national, tier 2, tier 4, tn status, to the us$, tps, travel ban, travel document,
    two passports, u s citizen, us citizen, visa bulletin, visa free, visitor status,
    voluntary departure, without papers, working holiday
  `,
  moderate: `
    90 days, afghan, alien, apostille, border, born in, by descent, citizen, foreigner, ice$,
    iranian, iraqi, leave the country, my country, passport, petition for, renounce, residency,
    sponsor, sponsorship, stamp, syrian, tourist, transit, turkish citizen, ukrainian, venezuelan
  `,
  weak: `
    abroad, airport, application, apply, canada, china, country, denied, entry, europe, expat,
    expire, foreign, germany, india, interview, mexico, overseas, philippines, residence, resident,
    status, stay, travel, waiver
  `,
};
