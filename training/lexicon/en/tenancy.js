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
    bed bugs, bedbugs, break clause, building manager, cam charges, cash for keys, change the locks,
    changed the locks, check out report, cockroach, code enforcement, constructive eviction,
    council flat, deposit back, depozito, emotional support animal, fair housing, first and last,
    fixed term tenancy, flatmate, front office, head tenant, hmo, holding deposit, housemate,
    housing association, housing authority, housing court, infestation, infested, inventory check,
    key money, last months rent, lease, lease break, lease renewal, lease term, leasehold, lessee,
    lessor, locked me out, lockout, lot rent, ltb, management company, master tenant,
    mobile home park, mold, mould, move in, move out, moveout, my apartment, my deposit, n12, n4$,
    nail holes, ncat, no heat, no hot water, non renewal, occupancy, occupant, our apartment,
    our deposit, periodic tenancy, pet fee, pet rent, public housing, relet, reletting, rent,
    rent a room, rent board, rent due, rent escrow, rent strike, rental application,
    rental property, rental unit, rented flat, rented house, renter, renters insurance,
    renting a room, renting from, repair and deduct, right to rent, roach, rolling contract,
    room mate, roommate, section 8, self help eviction, spare room, squatter, squatting,
    student housing, tahliye, tenancy board, the complex, triple net, vacate, walk through,
    walkthrough, wear and tear, writ of possession
  `,
  moderate: `
    air conditioning, airbnb, apartment, application fee, apt, bedroom, blinds, boiler, building,
    carpet, ceiling, cleaning fee, condo, damp, deposit, dorm, downstairs, duplex, duty to mitigate,
    dwelling, early termination fee, esa, estate agent, exterminator, flat, furnace, heating, hoa,
    housing, kick her out, kick him out, kick me out, kick us out, kicked out, late fee, leak,
    leasing, ll$, lockbox, mice, my room, new owner, pest, plumbing, premises, prorated, rats,
    realtor, rent free, rent out, rental, rented out, repaint, resident, sewage, showings,
    smoke detector, studio, thermostat, townhouse, unit, upstairs, utilities
  `,
  weak: `
    basement, bathroom, belongings, complex, door, floor, furniture, house, inspection, keys,
    kitchen, living, locks, maintenance, neighbor, neighbour, noise, notice, owner, paint, parking,
    pets, property, renew, renewal, repairs, room, walls, water, yard
  `,
};
