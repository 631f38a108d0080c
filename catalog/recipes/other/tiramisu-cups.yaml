title: كاسات التيراميسو بالكريمة
aliases: [تيراميسو سريع, تيراميسو كاسات, تيراميسو بالنسكافيه, Quick Tiramisu Cups]
about: تيراميسو البيوت السريع، طبقاته من الكريمة المخفوقة وبسكويت دايجستف.
course: sweet
labels: [guests]
serves: 6
minutes: {prep: 20, wait: 240}
equipment: [مضرب كهربائي]
picture: pudding brown
steps:
- do: نذيب القهوة سريعة الذوبان في الماء في طبق عميق.
  add: [instant-coffee 1.5 tbsp, water 180 ml (فاتر)]
- do: نليّن الماسكاربوني مع السكر البودرة والفانيليا، ثم نضيف الكريمة ونخفق حتى يقف الخليط على المضرب.
  add: [mascarpone 250 g or cream-cheese, powdered-sugar 70 g, vanilla 1 tsp, whipping-cream 300 ml (باردة)]
  skill: [whip-cream]
- do: نبلّل البسكويت بالقهوة لحظة، ونناوب بينه وبين الخليط في الكاسات حتى تمتلئ.
  add: [digestive-biscuit 180 g or gluten-free-biscuit]
  skill: [layer]
- do: نغطي الكاسات ونضعها في الثلاجة 4 ساعات، ثم ننخل الكاكاو على وجهها.
  add: [cocoa 1 tbsp]
  wait: 240
  skill: [set]
