title: شوربة الأعشاب البحرية الكورية
aliases: [ميوك غوك, شوربة عيد الميلاد الكورية, Miyeokguk]
about: يأكلها الكوريون في أعياد ميلادهم، لأنها طعام الأمهات بعد الولادة.
course: soup
serves: 4
minutes: {prep: 10, cook: 35, wait: 15}
picture: soup green
steps:
- do: ننقع الواكامي 15 دقيقة ثم نعصره ونقطعه.
  add: [wakame 20 g]
  wait: 15
  skill: [soak]
- do: نشوّح اللحم والواكامي والثوم في زيت السمسم 5 دقائق.
  add: [beef 180 g (قطع رقيقة), garlic 3, sesame-oil 1 tbsp or vegetable-oil]
  timer: 5
  skill: [saute]
  cue: يتغير لون اللحم.
- do: نضيف الماء وصلصة الصويا والملح ونطهو مغطى على نار هادئة 30 دقيقة.
  add: [water 1.4 l, soy-sauce 1.5 tbsp or coconut-aminos, salt 0.75 tsp]
  timer: 30
  skill: [simmer]
  cue: يطرى اللحم والورق.
