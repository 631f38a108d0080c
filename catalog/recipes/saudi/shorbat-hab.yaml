title: شوربة حب
aliases: [شوربة الحب الحجازية, شربة حب, Hijazi Wheat Soup]
about: شوربة رمضان في الحجاز، قمح كامل يُطبخ مع اللحم حتى يتفتح.
course: soup
labels: [classic, ramadan]
serves: 6
minutes: {prep: 15, cook: 130, wait: 480}
picture: soup orange
steps:
- do: ننقع القمح 8 ساعات ونصفيه.
  add: [wheat 250 g (مقشور)]
  wait: 480
  skill: [soak]
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [lamb 450 g (مكعبات), onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف القمح والطماطم والبهارات والشيبة والماء، ونطهو تحت الغطاء على نار هادئة ساعتين مع التحريك أحيانًا.
  add: [tomato 3 (مبشورة), cumin 2 tsp, black-pepper 1 tsp, cinnamon-stick 1, cardamom 4, shaiba 1, water 2.5 l]
  timer: 120
  skill: [simmer]
  cue: يتفتح الحب وتثخن.
- do: نضيف الملح ونقدمها مع الليمون.
  add: [salt 2.5 tsp, lemon 1]
