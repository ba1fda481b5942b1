package provider

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
)

const (
	maxResponseBytes = 256 << 10
	maxHeadingBytes  = 160
)

// ChatClient answers with a language model that the operator hosts behind the chat-completions
// API, as llama.cpp, Ollama and vLLM do.
type ChatClient struct {
	endpoint string
	model    string
	apiKey   string
}

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type modelAnswer struct {
	Heading         string   `json:"heading"`
	Answer          string   `json:"answer"`
	CitedReferences []string `json:"cited_references"`
}

// NewChatClient takes the model server's address, with or without /v1. apiKey may be empty.
func NewChatClient(serverURL, model, apiKey string) (*ChatClient, error) {
	baseURL, err := url.Parse(strings.TrimSuffix(strings.TrimSuffix(serverURL, "/"), "/v1"))
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("the language model URL must be an absolute http or https URL")
	}
	if model == "" {
		return nil, errors.New("the language model name is empty")
	}
	return &ChatClient{endpoint: baseURL.JoinPath("v1/chat/completions").String(), model: model, apiKey: apiKey}, nil
}

// Answer implements AssistantProvider. The deadline of ctx is its timeout.
func (c *ChatClient) Answer(ctx context.Context, request Request) (Answer, error) {
	prompt := buildPrompt(request)
	encodedPrompt, err := prompt.encodeWithinLimit()
	if err != nil {
		return Answer{}, err
	}
	responseBody, err := c.requestCompletion(ctx, encodedPrompt)
	if err != nil {
		return Answer{}, fmt.Errorf("request completion from model %s: %w", c.model, err)
	}
	answer, err := decodeCompletion(responseBody)
	if err != nil {
		return Answer{}, fmt.Errorf("decode completion of model %s: %w", c.model, err)
	}
	return Answer{
		Text:     strings.TrimSpace(shortenText(answer.Heading, maxHeadingBytes) + "\n\n" + strings.TrimSpace(answer.Answer)),
		CitedIDs: prompt.resolveReferences(answer.CitedReferences),
	}, nil
}

func (c *ChatClient) requestCompletion(ctx context.Context, encodedPrompt string) (responseBody []byte, err error) {
	requestBody, err := json.Marshal(map[string]any{
		"model":       c.model,
		"messages":    []chatMessage{{Role: "system", Content: systemPrompt}, {Role: "user", Content: encodedPrompt}},
		"max_tokens":  maxAnswerTokens,
		"temperature": 0.2,
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "answer", "schema": json.RawMessage(answerSchema)},
		},
	})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(requestBody))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.apiKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.apiKey)
	}

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()
	responseBody, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	// The servers disagree on the shape of an error body, so only the status is interpreted.
	if err == nil && response.StatusCode != http.StatusOK {
		err = fmt.Errorf("status %d: %s", response.StatusCode, shortenText(string(responseBody), maxFieldBytes))
	}
	return responseBody, err
}

func decodeCompletion(responseBody []byte) (modelAnswer, error) {
	var completion struct {
		Choices []struct {
			Message      chatMessage `json:"message"`
			FinishReason string      `json:"finish_reason"`
		} `json:"choices"`
	}
	if err := json.Unmarshal(responseBody, &completion); err != nil {
		return modelAnswer{}, err
	}
	if len(completion.Choices) == 0 {
		return modelAnswer{}, errors.New("choices is empty")
	}
	var answer modelAnswer
	choice := completion.Choices[0]
	if err := json.Unmarshal([]byte(choice.Message.Content), &answer); err != nil {
		return modelAnswer{}, fmt.Errorf("content with finish_reason %q does not match the schema: %w", choice.FinishReason, err)
	}
	// PostgreSQL cannot store NUL.
	if strings.TrimSpace(answer.Answer) == "" || strings.ContainsRune(answer.Heading+answer.Answer, 0) {
		return modelAnswer{}, errors.New("answer is empty or contains NUL")
	}
	return answer, nil
}
