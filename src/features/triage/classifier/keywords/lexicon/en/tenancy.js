export const tenancy = {
  decisive: `
    assured shorthold, back rent, break a lease, break the lease, commercial lease, damage deposit,
    deposit protection, ev sahibi, evict, eviction, habitability, holdover, increase the rent, kira,
    kiracı, land lord, landlady, landlord, late rent, lease agreement, leasing agent,
    leasing office, letting agency, letting agent, lodger, month to month, my lease, notice to quit,
    notice to vacate, our lease, pay or quit, pet deposit, property management, property manager,
    quiet enjoyment, raise my rent, raise the rent, raised the rent, rent arrears, rent control,
    rent increase, rent stabilized, rental agreement, rental contract, rental deposit,
    residential lease, section 21, security deposit, slumlord, sub lease, sub let, sublease, sublet,
    subletter, subtenant, tenancy, tenant, tennant, uninhabitable, unlawful detainer, unpaid rent,
    withhold rent
  `,
  strong: `
    3 day notice, 30 day notice, 60 day notice, aidat, apartment complex, apartment manager,
    bed bugs, bedbugs, building manager, cash for keys, change the locks, changed the locks,
    cockroach, code enforcement, council flat, deposit back, depozito, emotional support animal,
    fair housing, fixed term tenancy, flatmate, front office, hmo, holding deposit, housemate,
    housing association, housing authority, infestation, infested, last months rent, lease,
    leasehold, lessee, lessor, locked me out, lockout, lot rent, ltb, management company,
    mobile home park, mold, mould, move in, move out, moveout, my apartment, my deposit, n12, n4$,
    nail holes, ncat, no heat, no hot water, non renewal, occupancy, occupant, our apartment,
    our deposit, public housing, relet, reletting, rent, rent a room, rental application,
    rental property, rental unit, renter, renting a room, roach, rolling contract, room mate,
    roommate, section 8, spare room, squatter, squatting, tahliye, vacate, walk through,
    walkthrough, wear and tear
  `,
  moderate: `
    airbnb, apartment, apt, bedroom, boiler, building, carpet, ceiling, cleaning fee, condo, damp,
    deposit, downstairs, duplex, dwelling, esa, estate agent, exterminator, flat, furnace, heating,
    hoa, housing, kick her out, kick him out, kick me out, kick us out, kicked out, late fee, leak,
    ll$, mice, my room, new owner, pest, plumbing, premises, prorated, rats, realtor, rental,
    resident, sewage, showings, studio, townhouse, unit, upstairs, utilities
  `,
  weak: `
    basement, bathroom, belongings, complex, door, floor, furniture, house, inspection, keys,
    kitchen, living, locks, maintenance, neighbor, neighbour, noise, notice, owner, paint, parking,
    pets, property, renew, renewal, repairs, room, walls, water, yard
  `,
};
