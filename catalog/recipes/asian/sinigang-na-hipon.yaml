title: سينيغانغ بالروبيان
aliases: [شوربة التمر الهندي الفلبينية, Sinigang]
about: شوربة فلبينية شديدة الحموضة تُصب على الأرز.
course: soup
serves: 4
minutes: {prep: 15, cook: 22}
picture: soup orange
steps:
- do: نمرس التمر الهندي في الماء الساخن ونصفيه، ونغليه مع البصل والطماطم والفجل الأبيض 12 دقيقة.
  add: [tamarind 70 g, water 1.4 l, onion 1 (أرباع), tomato 2 (أرباع), daikon 150 g (شرائح)]
  timer: 12
  skill: [simmer]
  cue: يشف الفجل.
- do: نضيف البامية واللوبيا الطويلة والفلفل الأخضر الحار ونطهو 6 دقائق.
  add: [okra 100 g, long-bean 100 g (قطع بطول الإصبع), green-chili 2]
  timer: 6
  cue: تلين الخضار.
- do: نضيف الروبيان وسبانخ الماء وصلصة السمك ونكمل 3 دقائق.
  add: [shrimp 450 g, water-spinach 120 g or spinach, fish-sauce 3 tbsp or salt 1.5 tsp]
  timer: 3
  cue: يتورد الروبيان.
