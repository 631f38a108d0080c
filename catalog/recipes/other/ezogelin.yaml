title: شوربة إيزوغلين
aliases: [شوربة العروس التركية, شوربة عدس تركية, Ezogelin Soup]
about: حساء عدس وبرغل بالنعناع، يُنسب إلى العروس إيزو من ريف عنتاب.
course: soup
serves: 6
minutes: {prep: 10, cook: 45}
picture: soup orange
steps:
- do: نشوّح البصل والثوم في الزيت مع معجون الطماطم ومعجون الفلفل 6 دقائق.
  add: [onion 1 (مفروم ناعمًا), garlic 2, olive-oil 2 tbsp, tomato-paste 1 tbsp, pepper-paste 1 tbsp]
  timer: 6
  cue: يذبل البصل.
- do: نضيف العدس والبرغل والأرز والماء والملح، ونطبخها نصف مغطاة على نار هادئة 35 دقيقة.
  add: [red-lentil 1 cup, bulgur 3 tbsp or quinoa, short-grain-rice 2 tbsp, water 2 l, salt 2 tsp]
  timer: 35
  skill: [simmer]
  cue: يذوب العدس.
- do: نسخّن النعناع والفلفل الحلبي في الزبدة دقيقة ونصبها فوقه، ونقدّمه بالبقدونس والليمون.
  add: [dried-mint 1 tbsp, aleppo-pepper 1 tsp, butter 30 g or olive-oil, parsley 2 tbsp optional (مفروم), lemon 1 optional (أرباع)]
  timer: 1
  skill: [tasha]
  cue: تفوح رائحة النعناع.
