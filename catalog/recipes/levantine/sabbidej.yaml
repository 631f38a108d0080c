title: صبيدج بالحبر
aliases: [صبيدج بحبره, Sabbidej]
about: حبار الساحل اللبناني يُطبخ بحبره مع الثوم والليمون.
course: side
serves: 4
minutes: {prep: 25, cook: 40}
picture: saute dark
steps:
- do: ننظف الحبار وننزع جلده وعظمته، ونقطّعه شرائح.
  add: [squid 800 g]
  skill: [clean-seafood]
- do: نقلّبه مع الثوم في زيت الزيتون 5 دقائق.
  add: [garlic 6 (مهروس), olive-oil 5 tbsp]
  timer: 5
  skill: [saute]
  cue: يبيضّ ويطلق ماءه.
- do: نضيف الحبر والماء والملح، ونطهوه مغطى على نار هادئة 35 دقيقة.
  add: [squid-ink 2 tsp, water 0.75 cup, salt 0.5 tsp]
  timer: 35
  skill: [simmer]
  cue: يطرى وتثخن الصلصة.
- do: نضيف الكزبرة وعصير الليمون.
  add: [cilantro 0.5 (مفرومة), lemon-juice 3 tbsp]
