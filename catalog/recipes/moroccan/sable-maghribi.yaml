title: الصابلي المغربي بالمربى
aliases: [صابلي العيد بالكوك, سابليه, صابلي, Moroccan Jam Sables]
about: قرصان هشّان بينهما مربى وحافتهما جوز الهند، لا تخلو منه صينية عيد.
course: sweet
labels: [eid, kids]
serves: 12
minutes: {prep: 45, cook: 12, wait: 30}
equipment: [فرن, قطاعات]
picture: biscuits cream ring
steps:
- do: نخفق الزبدة والسكر البودرة حتى يفتح لونهما، ونضيف البيض والفانيليا.
  add: [butter 200 g or vegan-butter (لينة), powdered-sugar 100 g, egg 1, vanilla 1 tsp]
  skill: [cream-butter]
- do: نضيف الدقيق والنشا ونجمع العجين، ونبرّده 30 دقيقة.
  add: [flour 320 g, cornstarch 70 g]
  wait: 30
- do: نفرده رقيقًا ونقطعه دوائر، ونثقب وسط نصفها.
  skill: [roll-dough]
- do: نخبزها في فرن مسخَّن إلى 170 درجة 12 دقيقة وندعها تبرد.
  timer: 12
  skill: [bake]
  cue: تذهّب حوافها قليلًا.
- do: نلصق كل قرصين بمربى المشمش، وندهن الحافة منه وندحرجها في جوز الهند.
  add: [apricot-jam 220 g, desiccated-coconut 50 g]
