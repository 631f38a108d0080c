title: زيت الشطة الصيني
aliases: [تشيلي اويل, زيت سيشوان الحار, Sichuan Chili Oil]
about: يُصب الزيت المعطر على الفلفل ولا يُطبخ معه، فيحمر دون مرارة.
course: sauce
serves: 16
minutes: {prep: 5, cook: 17, wait: 120}
picture: sauce red
steps:
- do: نسخّن الزيت مع اليانسون النجمي والقرفة والغار وفلفل سيشوان على نار هادئة 15 دقيقة.
  add: [vegetable-oil 250 ml, star-anise 2, cinnamon-stick 1, bay-leaf 2, sichuan-pepper 1 tbsp]
  timer: 15
  skill: [infuse]
  cue: تغمق البهارات دون أن تسود.
- do: نضع الفلفل المجروش والملح في وعاء معدني جاف، ونصفي فوقه الزيت وهو على 135 درجة ونحرّك.
  add: [chili-flakes 50 g, salt 1 tsp]
- do: نتركه يبرد ساعتين، ثم نحفظه مغلقًا في الثلاجة.
  wait: 120
