title: سلطة الخيار اليابانية
aliases: [سونومونو, Sunomono]
about: سلطة بلا زيت، من شرائح خيار معصورة في خل محلّى.
course: salad
serves: 4
minutes: {prep: 10, wait: 10}
picture: salad green disc
steps:
- do: نقطع الخيار دوائر رقيقة جدًا ونفركه بالملح، وننقع الواكامي في ماء، ونتركهما 10 دقائق.
  add: [cucumber 400 g, salt 0.75 tsp, wakame 4 g]
  wait: 10
- do: نذيب السكر في الخل.
  add: [sugar 1.5 tbsp, rice-vinegar 4 tbsp]
- do: نعصر الخيار والواكامي ونقلّبهما بالتتبيلة مع الزنجبيل.
  add: [ginger 5 g (خيوط)]
  skill: [dress]
