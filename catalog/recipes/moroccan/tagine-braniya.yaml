title: طاجين البرانية بالباذنجان
aliases: [اللحم بالدنجال, برانية مغربية, Moroccan Braniya]
about: لحم بمرق الزعفران تعلوه شرائح باذنجان مقلية، واسمه من البورانية العباسية.
course: main
serves: 4
minutes: {prep: 25, cook: 130, wait: 30}
picture: tagine brown
steps:
- do: نرش الباذنجان بالملح ونتركه 30 دقيقة ثم نجففه.
  add: [eggplant 700 g (حلقات), salt 1 tsp]
  wait: 30
- do: نطهو اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح والماء في قدر مغطاة على نار هادئة 100 دقيقة.
  add: [lamb-shoulder 900 g (قطع), onion 1 (مبشور), garlic 4, olive-oil 2 tbsp, ground-ginger 1 tsp, paprika 1 tsp, saffron pinch, salt 0.75 tsp, water 500 ml]
  timer: 100
  skill: [stew]
  cue: يطرى اللحم ويقل المرق.
- do: نقلي الباذنجان في الزيت على دفعات 4 دقائق لكل وجه.
  add: [vegetable-oil 120 ml]
  timer: 4
  skill: [pan-fry]
  cue: يذهّب ويلين.
- do: نرصّه فوق اللحم ونرشه بالكمون وعصير الليمون، ونتركه على نار هادئة 10 دقائق.
  add: [cumin 1 tsp, lemon-juice 1 tbsp]
  timer: 10
  cue: يتشرب الباذنجان المرق.
