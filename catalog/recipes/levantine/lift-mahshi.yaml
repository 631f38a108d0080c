title: لفت محشي
aliases: [محشي لفت, لفت بالطحينة, Stuffed Turnips]
about: محشي شتوي خليلي، يُقلى فيه اللفت ثم يُطبخ بالطحينة وماء السماق.
course: main
serves: 5
minutes: {prep: 65, cook: 80, wait: 20}
equipment: [حفارة كوسا]
picture: stuffed brown ball
steps:
- do: ننقع السماق في الماء الساخن 20 دقيقة ثم نصفيه.
  add: [sumac 4 tbsp, water 1.25 l]
  wait: 20
  skill: [infuse]
  cue: يصير الماء أحمر داكنًا.
- do: نقشّر اللفت ونحفره من فتحة صغيرة.
  add: [turnip 1.5 kg]
  skill: [core]
- do: نخلط الأرز المغسول باللحم والبهارات والملح، ونحشو اللفت إلى ثلثيه.
  add: [short-grain-rice 180 g, minced-lamb 300 g, seven-spice 1.5 tsp, salt 1 tsp]
  skill: [stuff]
- do: نحمّره في الزيت 8 دقائق مع التقليب.
  add: [vegetable-oil 5 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: تتورد جوانبه.
- do: نطهوه في المنقوع مع الملح مغطى على نار هادئة 50 دقيقة.
  add: [salt 1 tsp]
  timer: 50
  skill: [simmer]
  cue: يطرى اللفت ولا أثر للون الوردي.
- do: نخفق الطحينة بعصير الليمون والثوم وبعض سائل القدر، ونضيفها ونطهو 10 دقائق.
  add: [tahini 120 g optional, lemon-juice 3 tbsp, garlic 3 (مهروس)]
  timer: 10
  cue: تثخن الصلصة.
