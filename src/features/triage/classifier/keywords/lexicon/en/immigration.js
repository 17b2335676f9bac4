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
    american citizen, b1, b2, biometrics, birthright, border control, border officer, border patrol,
    bring my husband, bring my wife, british citizen, brp, by ice, came to the us$,
    canadian citizen, cbp, come to the us$, consular, consulate, country illegally, cpt,
    detention center, detention centre, digital nomad, ead, eb 2, eb 5, eb2, eb3, eea, embassy,
    emigrate, enter the country, enter the uk, enter the us, entered illegally, entered the us$,
    eu citizen, f 1, f1, family reunification, family reunion, for papers, foreign national,
    freedom of movement, good moral character, h4, here illegally, home country, homeland security,
    ice agent, ice detained, ice hold, illegally in the, intent to deny, international student, j 1,
    j1, k 1, k1, kimlik, l1, legal status, legally in the, lmia, migrant, migration, move to canada,
    move to the uk, move to the us$, nationality, no papers, non citizen, noncitizen, nvc, on opt,
    ordered removed, passport control, persecution, port of entry, priority date, public charge,
    re enter, re entry, reenter, reentry, rfe, right of abode, right to work, second passport, siv,
    skilled worker, sponsor licence, stay in the country, stay in the uk, stay in the us,
    stay in turkey, stem opt, the home office, to the us$, tps, travel ban, travel document,
    two passports, u s citizen, us citizen, visa free, voluntary departure, without papers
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
