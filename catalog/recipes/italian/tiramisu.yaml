title: تيراميسو
aliases: [تراميسو, حلى القهوة الإيطالي, Tiramisu]
about: حلوى من تريفيزو معنى اسمها ارفعني، ويُطهى صفارها هنا على البخار.
course: sweet
labels: [classic, guests]
serves: 8
minutes: {prep: 30, cook: 8, wait: 360}
equipment: [مضرب كهربائي]
picture: cake brown square
steps:
- do: نخفق الصفار والسكر في وعاء فوق ماء يغلي بهدوء 8 دقائق، ثم نرفعه ونخفق حتى يبرد.
  add: [egg-yolk 4, sugar 110 g]
  timer: 8
  skill: [water-bath]
  cue: يثخن ويبلغ 71 درجة.
- do: نخلط معه الماسكاربوني. نخفق الكريمة حتى تتماسك ونقلّبها فيه برفق.
  add: [mascarpone 500 g, whipping-cream 250 ml (باردة)]
  skill: [whip-cream, fold]
- do: نغمس البسكويت في الإسبريسو غمسة خاطفة، ونرتبه طبقتين فوق كل منهما نصف الخليط.
  add: [ladyfinger 300 g or gluten-free-biscuit, espresso 320 ml (بارد)]
  skill: [layer]
- do: نبرّده 6 ساعات، وننخل الكاكاو فوقه عند التقديم.
  add: [cocoa 2 tbsp]
  wait: 360
  skill: [set]
