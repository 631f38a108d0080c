title: فاصوليا بيضاء مصرية
aliases: [فاصوليا ناشفة بالصلصة, Egyptian White Bean Stew]
about: من طبيخ الخزين في الشتاء، تُسبّك في مرق اللحم مع قرن فلفل صحيح.
course: main
serves: 5
minutes: {prep: 10, cook: 100, wait: 600}
picture: beans red
steps:
- do: ننقع الفاصوليا البيضاء 10 ساعات ونرمي ماءها.
  add: [white-bean 350 g]
  wait: 600
  skill: [soak]
- do: نسلقها في ماء جديد وفير 55 دقيقة، على غليان قوي في ثلثها الأول، ونزيد الماء كلما نقص، ثم نصفيها.
  timer: 55
  skill: [boil]
  cue: تلين.
- do: نشوّح البصل والثوم في السمن 7 دقائق.
  add: [onion 1 (مفروم), garlic 4 (مهروس), ghee 2 tbsp or vegetable-oil]
  timer: 7
  skill: [saute]
  cue: يصفرّ.
- do: نضيف الطماطم والمرق والفاصوليا والفلفل الحار والملح والفلفل الأسود، ونتركها على نار هادئة 35 دقيقة.
  add: [passata 2 cup, meat-stock 2.5 cup, green-chili 1, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 35
  skill: [simmer]
  cue: تُهرس الحبة بسهولة وتثخن الصلصة.
