title: فريكة بالموزات والبازلاء
aliases: [فريكة حلبية باللحم, Freekeh with Lamb Shanks]
about: طبق ولائم حلب وإدلب، تُسقى فريكته بمرق الموزات المطهوة ببطء.
course: main
labels: [guests]
serves: 5
minutes: {prep: 20, cook: 170}
picture: rice-platter green
steps:
- do: نحمّر الموزات في السمن 10 دقائق.
  add: [lamb-shank 5, ghee 2 tbsp or olive-oil]
  timer: 10
  skill: [sear]
  cue: تتحمر من كل جهة.
- do: نضيف الماء والبصل والهيل والقرفة والملح، ونطهو مغطى على نار هادئة 120 دقيقة.
  add: [water 2 l, onion 1 (أرباع), cardamom 6, cinnamon-stick 1, salt 2.5 tsp]
  timer: 120
  skill: [braise]
  cue: يكاد ينفصل عن العظم.
- do: نغسل الفريكة ونقلّبها في السمن 4 دقائق.
  add: [freekeh 450 g, ghee 2 tbsp or olive-oil]
  timer: 4
  skill: [toast]
  cue: تفوح رائحتها.
- do: نضيف ضعف حجمها من سائل الطهي مع البازلاء والفلفل الأسود، ونطهوها مغطاة على نار هادئة 35 دقيقة.
  add: [green-pea 200 g, black-pepper 1 tsp]
  timer: 35
  skill: [simmer]
  cue: تطرى الحبة.
- do: نضع الموزات فوقها وننثر الفستق.
  add: [pistachio 50 g optional]
