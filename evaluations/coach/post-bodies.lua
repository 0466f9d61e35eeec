-- A wrk script: posts each line of the file named by the first argument in turn.
local requests = {}
local index = 0

function init(args)
  for body in io.lines(args[1]) do
    table.insert(requests, wrk.format("POST", nil, { ["Content-Type"] = "application/json" }, body))
  end
end

function request()
  index = index % #requests + 1
  return requests[index]
end
