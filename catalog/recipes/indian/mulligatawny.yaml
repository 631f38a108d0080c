title: شوربة موليغاتوني
aliases: [شوربة العدس بالكاري, Mulligatawny Soup]
about: شوربة أنغلو هندية، اسمها محرّف من عبارة تاميلية تعني ماء الفلفل.
course: soup
serves: 4
minutes: {prep: 15, cook: 38}
equipment: [خلاط]
picture: soup yellow
steps:
- do: نشوّح البصل والجزر والتفاح ومعجون الزنجبيل والثوم في الزيت 7 دقائق.
  add: [onion 1 (مفروم), carrot 1 (مقطع), green-apple 1 (مقشر ومقطع), ginger-garlic-paste 1 tbsp, vegetable-oil 2 tbsp]
  timer: 7
  skill: [saute]
  cue: يلين البصل.
- do: نضيف البهارات والعدس والمرق والملح، ونطهو مغطى على نار هادئة 25 دقيقة.
  add: [coriander 2 tsp, cumin 1 tsp, turmeric 0.5 tsp, black-pepper 1 tsp, red-lentil 150 g, chicken-stock 1.1 l, salt 1.25 tsp]
  timer: 25
  skill: [simmer]
  cue: يذوب العدس.
- do: نطحن الشوربة، ونضيف حليب جوز الهند والدجاج المطبوخ ونسخّن 5 دقائق، ثم عصير الليمون.
  add: [coconut-milk 200 ml, cooked-chicken 150 g optional, lemon-juice 1.5 tbsp]
  timer: 5
  skill: [blend]
  cue: تبدأ بالغليان.
