import { isSimilarStoreName } from './isSimilarStoreName';

function compareBothWays(nameA: string, nameB: string) {
  return [isSimilarStoreName(nameA, nameB), isSimilarStoreName(nameB, nameA)];
}

describe('isSimilarStoreName', () => {
  it.each([
    ['Sri Lakshmi Provision Store', 'LAKSHMI PROVISIONS'],
    ['M/s. Anand Traders', 'Aanand Trader'],
    ['Shree Laxmi Kirana', 'Lakshmi Stores'],
    ['Venkateshwara Bakery', 'Venkatesvara Bakers'],
    ['Murugan Stores', 'Murukan Stors'],
    ['Sri.Ram Medicals', 'Ram Pharmacy'],
    ['Sri Ram Stores', 'Sriram Stores'],
    ['Vel Murugan Stores', 'Velmurugan Traders'],
    ['S.K. Traders', 'SK Stores'],
    ["Nilgiri's", 'Nilgiris Supermarket'],
    ["Raj's Bakery", 'Raj Bakers'],
    ['Apollo Pharmacy', 'Apollo Pharmacy, Adyar'],
    ['Nuts and Spices', "Nuts 'n' Spices"],
    ['Tea Stall', 'TEA STALL'],
    ['ஸ்ரீ முருகன் ஸ்டோர்ஸ்', 'முருகன் மளிகை கடை'],
    ['श्री गणेश किराना स्टोर', 'गनेश जनरल स्टोर'],
    ['Продукты Ромашка', 'продукты ромошка'],
  ])('finds "%s" similar to "%s"', (nameA, nameB) => {
    expect(compareBothWays(nameA, nameB)).toEqual([true, true]);
  });

  it.each([
    ['Lakshmi General Store', 'Kumar General Store'],
    ['Sri Balaji Traders', 'Sri Murugan Traders'],
    ['Ravi Stores', 'Rani Stores'],
    ['Saravana Medicals', 'Saranya Medicals'],
    ['S.K. Traders', 'S.R. Traders'],
    ['K. Stores', 'K. Ravi Stores'],
    ['Anna Nagar Ravi Mart', 'Anna Nagar Raja Mart'],
    ['General Store', 'Kumar General Store'],
    ['General Store', 'Provision Store'],
    ['முருகன் ஸ்டோர்ஸ்', 'குமார் ஸ்டோர்ஸ்'],
    ['गणेश किराना स्टोर', 'शर्मा किराना स्टोर'],
    ['...', '---'],
  ])('finds "%s" different from "%s"', (nameA, nameB) => {
    expect(compareBothWays(nameA, nameB)).toEqual([false, false]);
  });
});
