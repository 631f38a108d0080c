title: شوربة مينستروني
aliases: [منستروني, شوربة الخضار الإيطالية, Minestrone]
about: معناها الحساء الكبير، وتتبدل خضارها بتبدل الموسم.
course: soup
serves: 6
minutes: {prep: 25, cook: 55}
picture: soup orange
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مكعبات), celery 2 (مقطع), olive-oil 4 tbsp]
  timer: 8
  skill: [chop, saute]
  cue: يلين البصل.
- do: نضيف البطاطس والكوسا والملفوف والطماطم والماء والملح، ونطهو على نار هادئة 30 دقيقة والقدر نصف مغطى.
  add: [potato 2 (مكعبات), zucchini 2 (مكعبات), cabbage 200 g (مقطع), canned-tomato 250 g, water 1.8 l, salt 2.5 tsp]
  timer: 30
  skill: [simmer]
  cue: تطرى الخضار.
- do: نضيف الفاصوليا والبازلاء ونكمل 15 دقيقة، ثم ننثر الريحان.
  add: [cooked-pinto-bean 250 g, green-pea 120 g, basil 10 g]
  timer: 15
  cue: يثخن الحساء.
