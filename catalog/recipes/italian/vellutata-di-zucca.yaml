title: فيلوتاتا القرع بالمريمية
aliases: [شوربة اليقطين الإيطالية, Vellutata di Zucca]
about: معناها المخملية، ونعومتها من البطاطس لا من الكريمة.
course: soup
serves: 4
minutes: {prep: 15, cook: 35}
equipment: [خلاط]
picture: soup orange
steps:
- do: نشوّح الكراث والمريمية في زيت الزيتون على نار هادئة 6 دقائق.
  add: [leek 120 g (شرائح), fresh-sage 4, olive-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين الكراث.
- do: نضيف القرع والبطاطس والمرق والملح، ونطهو مغطى 25 دقيقة.
  add: [pumpkin 800 g (مكعبات), potato 200 g (مكعبات), vegetable-stock 850 ml, salt 1.25 tsp]
  timer: 25
  skill: [simmer]
  cue: تتفتت المكعبات.
- do: نطحن الحساء بحذر مع جوزة الطيب حتى ينعم.
  add: [nutmeg pinch]
  skill: [blend]
