title: شوربة الفريكة
aliases: [شوربة فريكة بالدجاج, Freekeh Soup]
about: شوربة رمضان اليومية في فلسطين والأردن، من الفريكة المجروشة ومرق الدجاج.
course: soup
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 75}
picture: soup green
steps:
- do: نسلق الدجاج في الماء مع الهيل والغار 35 دقيقة، ثم نفتته ونصفي ماءه.
  add: [chicken-thigh 600 g, water 2.25 l, cardamom 4, bay-leaf 2]
  timer: 35
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نقلّب البصل والفريكة المغسولة في زيت الزيتون 5 دقائق.
  add: [onion 1 (مفروم), freekeh 180 g (ناعمة), olive-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: تفوح رائحتها.
- do: نضيف ماء السلق والبهار الحلو والملح، ونطهو على نار هادئة 35 دقيقة.
  add: [allspice 0.5 tsp, salt 2 tsp]
  timer: 35
  skill: [simmer]
  cue: تتفتح الحبات.
- do: نعيد الدجاج ونقدّمها مع الليمون.
  add: [lemon 1 optional]
