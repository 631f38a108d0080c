title: حريرة الكروية
aliases: [حريرة بالكراوية والنعناع, Moroccan Caraway Soup]
about: حساء أبيض حامض بالكراوية والنعناع، يرافق الرأس المبخّر في فاس.
course: soup
serves: 4
minutes: {prep: 10, cook: 23}
picture: soup white
steps:
- do: نخفق الدقيق في الماء البارد حتى يذوب، ونصفيه في قدر.
  add: [flour 70 g, water 1.2 l]
  skill: [whisk]
- do: نضيف الملح والمستكة والزبدة، ونحرّك على نار متوسطة 18 دقيقة.
  add: [salt 1.25 tsp, mastic pinch (مدقوقة), butter 20 g or olive-oil 1 tbsp]
  timer: 18
  skill: [thicken]
  cue: يثخن ويزول طعم الدقيق.
- do: نضيف الكراوية والنعناع ونطهو 5 دقائق، ثم نطفئ النار ونضيف عصير الليمون.
  add: [caraway 1 tbsp (مطحونة), mint 0.5 (مفروم), lemon-juice 3 tbsp]
  timer: 5
  cue: تفوح رائحة الكراوية.
