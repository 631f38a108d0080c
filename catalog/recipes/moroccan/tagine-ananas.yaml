title: اللحم بالأناناس المعسّل
aliases: [طاجين الأناناس, Moroccan Beef with Candied Pineapple]
about: طبق حديث دخل الأعراس المغربية مع ممولي الحفلات، وصار ينافس اللحم بالبرقوق.
course: main
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 150}
picture: tagine golden
steps:
- do: نقلّب اللحم مع البصل والثوم والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [veal 1.3 kg (قطع كبيرة), onion 3 (مفروم), garlic 3, vegetable-oil 4 tbsp, ground-ginger 2 tsp, saffron pinch, white-pepper 0.5 tsp, salt 1.75 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء ونطهو تحت الغطاء على نار هادئة ساعتين، ونكشف القدر في آخرهما.
  add: [water 700 ml]
  timer: 120
  skill: [stew]
  cue: يطرى اللحم ويثخن البصل.
- do: نطهو الأناناس بنصف شرابه مع الزبدة والسكر والقرفة 20 دقيقة مع قلبه.
  add: [canned-pineapple 1 (حلقات), butter 25 g optional, sugar 3 tbsp, cinnamon-stick 1]
  timer: 20
  skill: [reduce]
  cue: تذهّب الحلقات وتلمع.
- do: نرصّها على اللحم ونضع الجوز في وسطها.
  add: [walnut 50 g optional]
