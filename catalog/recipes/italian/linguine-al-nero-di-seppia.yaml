title: باستا سوداء بحبر الحبار
aliases: [مكرونة بحبر السبيط, Linguine al Nero di Seppia]
about: تُطبخ في صقلية والبندقية، ويمنحها الحبر لونها وطعم البحر.
course: main
serves: 4
minutes: {prep: 15, cook: 45}
picture: long-pasta dark
steps:
- do: نشوّح الحبار والثوم في زيت الزيتون على نار متوسطة 4 دقائق.
  add: [squid 500 g (منظف ومقطع), garlic 2 (مفروم), olive-oil 4 tbsp]
  timer: 4
  skill: [saute]
  cue: يبيضّ الحبار.
- do: نضيف معجون الطماطم والحبر والماء، ونطهو مغطى على نار هادئة 30 دقيقة.
  add: [tomato-paste 2 tbsp, squid-ink 12 g, water 250 ml]
  timer: 30
  skill: [simmer]
  cue: يطرى الحبار وتثخن الصلصة.
- do: نسلق اللينغويني في ماء مغلي مملح 9 دقائق.
  add: [linguine 350 g or gluten-free-pasta, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نقلّبها في الصلصة حتى تسودّ كلها، ونرش البقدونس.
  add: [parsley 2 tbsp (مفروم)]
